<resources>
    <color name="background">#f7f7f4</color>
    <color name="accent">#ff492f</color>
    <color name="icon_background">#120a06</color>
</resources>
