<resources>
    <color name="ground">#000000</color>
    <color name="accent">#ff6a00</color>
</resources>
