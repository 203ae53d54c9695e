<resources>
    <string name="app_name">월간 목표 플래너</string>
</resources>
