<resources>
    <string name="app_name">Monthly Goal Planner</string>
</resources>
