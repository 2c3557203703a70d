<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30">
        <path android:fillAlpha="0.7" android:fillColor="@color/launcher_glyph" android:pathData="@string/mark_ends" />
        <path android:fillAlpha="0.85" android:fillColor="@color/launcher_glyph" android:pathData="@string/mark_slats" />
        <path android:fillColor="@color/launcher_glyph" android:pathData="@string/mark_band" />
    </group>
</vector>
