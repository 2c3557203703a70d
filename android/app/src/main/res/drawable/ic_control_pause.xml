<!-- Lucide's pause. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="22dp" android:height="22dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:pathData="M15,3h3a1,1 0 0,1 1,1v16a1,1 0 0,1 -1,1h-3a1,1 0 0,1 -1,-1v-16a1,1 0 0,1 1,-1ZM6,3h3a1,1 0 0,1 1,1v16a1,1 0 0,1 -1,1h-3a1,1 0 0,1 -1,-1v-16a1,1 0 0,1 1,-1Z"
        android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
