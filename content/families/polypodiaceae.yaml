scientific_name: Polypodiaceae
synonyms: []
common_names:
  de: Tüpfelfarngewächse
  en: Polypody family
intro:
  de: >-
    Früher vereinte dieser Name fast alle Farne; heute umfasst er weit über tausend meist tropische
    Arten, die überwiegend auf Bäumen wachsen, etwa die Geweihfarne. Auch die wenigen heimischen
    Vertreter kommen mit dünnen Humusauflagen auf Fels und Rinde aus und rollen ihre Wedel bei
    Trockenheit ein.
  en: >-
    This name once covered nearly all ferns; today it embraces well over a thousand mostly tropical
    species that grow mainly on trees, such as the staghorn ferns. The few native members likewise
    make do with thin layers of humus on rock and bark, and curl up their fronds in drought.
features:
  - organ: fruit
    de: Große, runde Sori ohne Schleier
    en: Large, round sori without an indusium
  - organ: leaf
    de: Wedel wintergrün, ledrig, einfach fiederteilig
    en: Fronds evergreen, leathery, once pinnately lobed
  - organ: habit
    de: Wedel einzeln auf kriechendem, beschupptem Rhizom
    en: Fronds single on a creeping, scaly rhizome
