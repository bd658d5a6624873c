<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <foreground android:drawable="@drawable/app_mark" />
    <monochrome android:drawable="@drawable/app_mark" />
</adaptive-icon>
