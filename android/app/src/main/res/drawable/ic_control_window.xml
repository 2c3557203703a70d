<!-- Lucide's scan-line. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="22dp" android:height="22dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:pathData="M3,7V5a2,2 0 0,1 2,-2h2M17,3h2a2,2 0 0,1 2,2v2M21,17v2a2,2 0 0,1 -2,2h-2M7,21H5a2,2 0 0,1 -2,-2v-2M7,12h10"
        android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
