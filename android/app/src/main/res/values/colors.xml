<resources>
    <color name="page">#F4F5F7</color>
    <color name="surface">#FFFFFF</color>
    <color name="raised">#ECEEF2</color>
    <color name="line">#D5D9E0</color>
    <color name="text">#1B1E23</color>
    <color name="text_quiet">#59626F</color>
    <color name="brand">#0F66CC</color>
    <color name="brand_wash">#DDEAF8</color>
    <color name="on_brand">#FFFFFF</color>
    <color name="launcher_ground">#171A1F</color>
    <color name="launcher_glyph">#66A3FF</color>
</resources>
