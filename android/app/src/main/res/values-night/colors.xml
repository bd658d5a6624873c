<resources>
    <color name="background">#171411</color>
</resources>
