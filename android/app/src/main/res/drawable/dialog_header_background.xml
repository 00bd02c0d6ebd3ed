<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners
        android:topLeftRadius="@dimen/dialog_corner_radius"
        android:topRightRadius="@dimen/dialog_corner_radius" />
    <solid android:color="@color/dialog_header" />
</shape>
