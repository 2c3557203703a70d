<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/control_press"
    android:gravity="center"
    android:importantForAccessibility="noHideDescendants"
    android:orientation="vertical">

    <ImageView
        android:id="@+id/control_icon"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:tint="@color/control_ink"
        android:tintMode="src_in" />

    <TextView
        android:id="@+id/control_caption"
        style="@style/ControlText"
        android:layout_width="match_parent"
        android:layout_height="24dp"
        android:autoSizeMaxTextSize="12sp"
        android:textColor="@color/control_ink" />
</LinearLayout>
