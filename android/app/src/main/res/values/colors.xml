<resources>
    <color name="background">#f4f2ed</color>
</resources>
