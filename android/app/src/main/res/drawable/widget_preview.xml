<!-- For Android 11's widget picker. Later versions preview the layout itself. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="168dp"
    android:height="72dp"
    android:viewportWidth="168"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/brand_wash"
        android:pathData="M24,1H144A23,23 0 0,1 167,24V48A23,23 0 0,1 144,71H24A23,23 0 0,1 1,48V24A23,23 0 0,1 24,1Z"
        android:strokeColor="@color/brand"
        android:strokeWidth="1" />
    <path android:fillColor="@color/brand" android:pathData="M12,36a20,20 0 1,0 40,0a20,20 0 1,0 -40,0Z" />
    <group android:scaleX="1.1" android:scaleY="1.1" android:translateX="18.8" android:translateY="23.2">
        <path android:fillAlpha="0.7" android:fillColor="@color/on_brand" android:pathData="@string/mark_ends" />
        <path android:fillAlpha="0.85" android:fillColor="@color/on_brand" android:pathData="@string/mark_slats" />
        <path android:fillColor="@color/on_brand" android:pathData="@string/mark_band" />
    </group>
    <path
        android:pathData="M67,29H142"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M66,45H90"
        android:strokeColor="@color/text_quiet"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>
