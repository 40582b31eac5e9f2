<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M48,55 C36,47 27,40 27,29.5 C27,22.5 32.3,17.5 38.5,17.5 C42.6,17.5 46,19.6 48,23 C50,19.6 53.4,17.5 57.5,17.5 C63.7,17.5 69,22.5 69,29.5 C69,40 60,47 48,55 Z M55.3,26 a1.7,1.7 0 1,0 3.4,0 a1.7,1.7 0 1,0 -3.4,0 Z M60.8,29 a1.7,1.7 0 1,0 3.4,0 a1.7,1.7 0 1,0 -3.4,0 Z M55.3,32.5 a1.7,1.7 0 1,0 3.4,0 a1.7,1.7 0 1,0 -3.4,0 Z M59.6,36 a1.4,1.4 0 1,0 2.8,0 a1.4,1.4 0 1,0 -2.8,0 Z M53.1,38.5 a1.4,1.4 0 1,0 2.8,0 a1.4,1.4 0 1,0 -2.8,0 Z M37.5,57.5 Q48,61.5 58.5,57.5 Q58,62.5 51.5,66 L49.3,80 Q48,83 46.7,80 L44.5,66 Q38,62.5 37.5,57.5 Z" />
    </group>
</vector>
