<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="dialog_corner_radius">24dp</dimen>
    <dimen name="widget_corner_radius">24dp</dimen>
</resources>
