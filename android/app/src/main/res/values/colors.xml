<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of lightColors in src/theme/colors.ts. -->
<resources>
    <color name="accent">#0074B0</color>
    <color name="accent_fill">#E3F4FD</color>
    <color name="accent_text">#FFFFFF</color>
    <color name="background">#FFFFFF</color>
    <color name="card">#FFFFFF</color>
    <color name="grouped_background">#F2F2F6</color>
    <color name="line_elapsed">#C6C6C8</color>
    <color name="line_remaining">#1C1C1E</color>
    <color name="now_tick">#FF3B30</color>
    <color name="separator">#C6C6C8</color>
    <color name="text_primary">#1C1C1E</color>
    <color name="text_secondary">#6C6C70</color>
    <color name="widget_background">#FFFFFF</color>
    <color name="widget_header">#D70015</color>
</resources>
