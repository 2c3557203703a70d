<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2.4" android:scaleY="2.4" android:translateX="25.2" android:translateY="26">
        <path android:fillAlpha="0.45" android:fillColor="#66A3FF" android:pathData="@string/mark_ends" />
        <path android:fillAlpha="0.7" android:fillColor="#66A3FF" android:pathData="@string/mark_slats" />
        <path android:fillColor="#F4F5F7" android:pathData="@string/mark_band" />
    </group>
</vector>
