<!-- JavaScript looks these up by name, so a resource shrinker would not see them used. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_reminder,@raw/check,@raw/celebrate" />
