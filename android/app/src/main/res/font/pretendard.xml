<!-- The copyFonts task in app/build.gradle copies these files from src/assets/fonts. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/pretendard_regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/pretendard_medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/pretendard_semibold" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/pretendard_bold" app:fontStyle="normal" app:fontWeight="700" />
</font-family>
