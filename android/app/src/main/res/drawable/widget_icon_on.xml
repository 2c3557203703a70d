<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path android:fillColor="@color/brand" android:pathData="M0,20a20,20 0 1,0 40,0a20,20 0 1,0 -40,0Z" />
    <group android:scaleX="1.1" android:scaleY="1.1" android:translateX="6.8" android:translateY="7.2">
        <path android:fillAlpha="0.7" android:fillColor="@color/on_brand" android:pathData="@string/mark_ends" />
        <path android:fillAlpha="0.85" android:fillColor="@color/on_brand" android:pathData="@string/mark_slats" />
        <path android:fillColor="@color/on_brand" android:pathData="@string/mark_band" />
    </group>
</vector>
