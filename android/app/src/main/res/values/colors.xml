<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The default theme, shown before TypeScript supplies the chosen one. -->
    <color name="dawn_accent">#9E4604</color>
    <color name="dawn_background">#FFF7EB</color>
    <color name="dawn_gradient_start">#FFD9A0</color>
    <color name="dawn_on_accent">#FFFFFF</color>
    <color name="dawn_text">#3A2412</color>
    <color name="dawn_text_muted">#70533A</color>

    <color name="dialog_accent">@color/dawn_accent</color>
    <color name="dialog_header">@color/dawn_accent</color>
    <color name="dialog_surface">#FFFFFF</color>
    <color name="dialog_surface_variant">#FFE9C9</color>
</resources>
