<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:insetLeft="40dp"
    android:insetTop="2dp"
    android:insetRight="2dp"
    android:insetBottom="2dp">
    <shape>
        <solid android:color="@color/control_edge_bar" />
        <stroke android:width="1dp" android:color="@color/control_card" />
        <corners android:radius="3dp" />
    </shape>
</inset>
