<!-- Android draws only a small icon's transparency, so the tick is cut out. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="76" android:viewportHeight="76">
    <group android:translateX="-16" android:translateY="-16">
        <path android:fillColor="#ffffff" android:fillType="evenOdd"
            android:pathData="M24,48 L25,20 L43,33 Q54,30 65,33 L83,20 L84,48 C96,100 12,100 24,48 Z M35,61 L41,55 L50,64 L67,45 L73,51 L50,76 Z" />
    </group>
</vector>
