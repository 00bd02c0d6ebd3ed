<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="270"
        android:endColor="@color/dawn_background"
        android:startColor="@color/dawn_gradient_start" />
</shape>
