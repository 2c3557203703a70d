<resources>
    <bool name="light_theme">true</bool>
</resources>
