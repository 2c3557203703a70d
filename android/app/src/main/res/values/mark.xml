<!-- The mark on a 24 by 24 grid: a shield cut into slats, with one bright band. -->
<resources>
    <string name="mark_ends" translatable="false">M12,2C9.6,3.7 6.9,4.7 4,4.8V6.2H20V4.8C17.1,4.7 14.4,3.7 12,2ZM5.67,17.3H18.33C16.9,19.3 14.7,20.8 12,22C9.3,20.8 7.1,19.3 5.67,17.3Z</string>
    <string name="mark_slats" translatable="false">M4,7H20V8.9H4ZM4.33,14.6H19.67Q19.38,15.6 18.85,16.5H5.15Q4.62,15.6 4.33,14.6Z</string>
    <string name="mark_band" translatable="false">M4,9.7H20V12Q20,12.9 19.85,13.8H4.15Q4,12.9 4,12Z</string>
</resources>
