<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#40808080">
    <item>
        <shape>
            <solid android:color="@color/surface" />
            <stroke android:width="1dp" android:color="@color/line" />
            <corners android:radius="24dp" />
        </shape>
    </item>
</ripple>
