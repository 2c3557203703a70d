<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillAlpha="0.7" android:fillColor="#FFFFFF" android:pathData="@string/mark_ends" />
    <path android:fillAlpha="0.85" android:fillColor="#FFFFFF" android:pathData="@string/mark_slats" />
    <path android:fillColor="#FFFFFF" android:pathData="@string/mark_band" />
</vector>
