<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:pathData="M5.5,5.5L18.5,18.5M18.5,5.5L5.5,18.5" android:strokeColor="#FFFFFF" android:strokeWidth="1.8" />
</vector>
