<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M3,9.5v5M7.5,6v12M12,3v18M16.5,7.5v9M21,10.5v3"
        android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineCap="round" />
</vector>
