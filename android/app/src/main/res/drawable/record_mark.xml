<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M38 54a16 16 0 1 0 32 0a16 16 0 1 0 -32 0" android:fillColor="@color/accent" />
    <path android:pathData="M32 54a22 22 0 1 0 44 0a22 22 0 1 0 -44 0" android:strokeColor="@color/accent" android:strokeWidth="2.5" />
</vector>
