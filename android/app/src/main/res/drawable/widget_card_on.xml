<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#40808080">
    <item>
        <shape>
            <gradient android:angle="315" android:endColor="@color/surface" android:startColor="@color/brand_wash" />
            <stroke android:width="1dp" android:color="@color/brand" />
            <corners android:radius="24dp" />
        </shape>
    </item>
</ripple>
