<!-- It asks for no events here: the service subscribes to window changes only while an app has a rule. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackVisual"
    android:canRetrieveWindowContent="false"
    android:description="@string/full_cover_description"
    android:isAccessibilityTool="false"
    android:summary="@string/full_cover_summary" />
