<resources>
    <bool name="light_theme">false</bool>
</resources>
