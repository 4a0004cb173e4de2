scientific_name: Athyriaceae
synonyms: []
common_names:
  de: Frauenfarngewächse
  en: Lady-fern family
intro:
  de: >-
    Etwa 650 Arten bodenbewohnender Farne, die meisten davon in Ost- und Südostasien. In Mitteleuropa
    kommen nur zwei Frauenfarne vor, die früher auch zu den Woodsiaceae gestellt wurden. Im Wuchs
    gleichen sie den Wurmfarnen, sind aber zarter, frostempfindlicher und am Querschnitt des Wedelstiels
    jederzeit zu erkennen.
  en: >-
    About 650 species of ground-dwelling ferns, most of them in East and South-east Asia. Only
    two lady-ferns occur in Central Europe, and they were formerly also placed in Woodsiaceae.
    In habit they resemble buckler-ferns, but are more delicate, more sensitive to frost and always
    recognisable from a cross-section of the stalk.
features:
  - organ: fruit
    de: Sori meist länglich, haken- oder hufeisenförmig
    en: Sori mostly oblong, hooked or horseshoe-shaped
  - organ: stem
    de: Zwei bandförmige Leitbündel im Grund des Wedelstiels
    en: Two strap-shaped vascular bundles in the base of the frond stalk
  - organ: habit
    de: Große Trichter weicher, fein gefiederter, sommergrüner Wedel
    en: Large shuttlecocks of soft, finely cut, deciduous fronds
