<resources>
    <string name="app_name" translatable="false">Riff Atlas</string>
    <string name="quick_record">Quick Record</string>
</resources>
