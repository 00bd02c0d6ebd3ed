<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Emberbell</string>
    <string name="widget_name">Next cue</string>
    <string name="widget_description">See your next cue, and pause or resume with one tap.</string>
    <string name="widget_open_app">Open Emberbell to begin</string>
    <string name="widget_preview_state">Active</string>
    <string name="widget_preview_caption">Next cue</string>
    <string name="widget_preview_time" translatable="false">10:00</string>
    <string name="widget_preview_button">Pause</string>
</resources>
