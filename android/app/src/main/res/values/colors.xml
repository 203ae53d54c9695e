<resources>
    <color name="navy">#003470</color>
    <color name="page">#f8fafc</color>
</resources>
