<?xml version="1.0" encoding="utf-8"?>
<!-- Appearance.setColorScheme selects these while the app's theme is dark. -->
<resources>
    <color name="dialog_accent">#FFB25E</color>
    <color name="dialog_header">#5E2718</color>
    <color name="dialog_surface">#33201B</color>
    <color name="dialog_surface_variant">#4A2E1F</color>
</resources>
