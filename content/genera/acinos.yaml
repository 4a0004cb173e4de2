scientific_name: Acinos
family: Lamiaceae
common_names:
  de: Steinquendel
  en: Basil thymes
intro:
  de: >-
    Die kleine, vor allem mediterrane Gattung umfasst niedrige, schwach aromatische Kräuter steiniger,
    sonniger Standorte. Bei uns wachsen eine großblütige Gebirgsart und eine kleinblütige des
    Tieflands. Viele neuere Floren stellen beide zu Clinopodium.
  en: >-
    This small, mainly Mediterranean genus consists of low, faintly aromatic herbs of stony, sunny
    places. Our area has a large-flowered mountain species and a small-flowered lowland one. Many
    recent floras include both in Clinopodium.
features:
  - organ: flower
    de: Kelch 13-nervig, am Grund bauchig, darüber verengt
    en: Calyx 13-veined, bulging at the base, narrowed above
  - organ: flower
    de: Meist sechs einzeln gestielte Blüten je Scheinquirl
    en: Usually six separately stalked flowers per whorl
