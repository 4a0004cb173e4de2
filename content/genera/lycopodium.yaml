scientific_name: Lycopodium
family: Lycopodiaceae
common_names:
  de: Bärlapp
  en: Clubmosses
intro:
  de: >-
    Immergrüne Sporenpflanzen saurer Nadelwälder und Heiden; der Name bedeutet «Wolfsfüßchen».
    Von der Spore bis zur fruchtbaren Pflanze vergehen viele Jahre, weshalb sich zerstörte Bestände
    kaum erholen.
  en: >-
    Evergreen spore plants of acid conifer woods and heaths; the name means 'little wolf's foot'.
    Many years pass between spore and fertile plant, so stands that are destroyed hardly ever
    recover.
features:
  - organ: habit
    de: Lang kriechender Hauptspross mit aufrechten Ästen
    en: Long, creeping main stem with upright branches
  - organ: fruit
    de: Deutlich abgesetzte, endständige Sporenähren
    en: Clearly distinct, terminal cones
