<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:shortcutId="quickRecord"
        android:icon="@mipmap/ic_quick_record"
        android:shortcutShortLabel="@string/quick_record">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="riffatlas://record"
            android:targetPackage="app.riffatlas"
            android:targetClass="app.riffatlas.ShortcutActivity" />
    </shortcut>
</shortcuts>
