<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#f6b26b" android:pathData="M24,48 L25,20 L43,33 Q54,30 65,33 L83,20 L84,48 C96,100 12,100 24,48 Z" />
        <path android:strokeColor="#003470" android:strokeWidth="8"
            android:strokeLineCap="round" android:strokeLineJoin="round"
            android:pathData="M39,59 L50,70 L70,48" />
    </group>
</vector>
