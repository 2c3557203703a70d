<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/control_pill"
    android:foreground="@drawable/control_press"
    android:gravity="center_vertical"
    android:importantForAccessibility="noHideDescendants"
    android:orientation="horizontal"
    android:paddingHorizontal="20dp">

    <ImageView
        android:id="@+id/control_icon"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:tint="@color/control_card"
        android:tintMode="src_in" />

    <TextView
        android:id="@+id/control_caption"
        style="@style/ControlText"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:autoSizeMaxTextSize="15sp"
        android:fontFamily="sans-serif-medium"
        android:textColor="@color/control_card" />
</LinearLayout>
