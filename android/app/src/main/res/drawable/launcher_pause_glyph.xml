<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30">
        <path
            android:pathData="M8,6v12M16,6v12"
            android:strokeColor="@color/launcher_glyph"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
