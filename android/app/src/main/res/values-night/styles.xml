<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- The platform has no DayNight parent for this widget. -->
    <style name="TimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@drawable/dialog_header_background</item>
        <item name="android:numbersBackgroundColor">@color/dialog_surface_variant</item>
    </style>
</resources>
