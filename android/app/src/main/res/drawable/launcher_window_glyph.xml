<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30">
        <path
            android:fillAlpha="0.45"
            android:fillColor="@color/launcher_glyph"
            android:pathData="M8,2h8a3,3 0 0,1 3,3v3.5H5V5a3,3 0 0,1 3,-3ZM5,15.5h14V19a3,3 0 0,1 -3,3H8a3,3 0 0,1 -3,-3Z" />
        <path android:fillColor="@color/launcher_glyph" android:pathData="M5,9.5h14v5H5Z" />
    </group>
</vector>
