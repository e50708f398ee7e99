<resources>
    <color name="background">#000000</color>
    <color name="brand_green">#62C268</color>
    <color name="on_brand_green">#06210A</color>
    <color name="bootsplash_background">#000000</color>
</resources>
