<resources>
    <color name="orange">#F7941E</color>
    <color name="orange_text">#A84B00</color>
</resources>
