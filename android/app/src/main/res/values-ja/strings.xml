<resources>
    <string name="quick_record">クイック録音</string>
</resources>
