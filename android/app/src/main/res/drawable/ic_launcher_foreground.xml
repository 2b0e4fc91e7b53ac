<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M37,49.5v9M45.5,42.5v23M54,37v34M62.5,45v18M71,51v6"
        android:strokeColor="#FFFFFF" android:strokeWidth="4.4" android:strokeLineCap="round" />
</vector>
