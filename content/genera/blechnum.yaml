scientific_name: Blechnum
family: Blechnaceae
common_names:
  de: Rippenfarn
  en: Hard-ferns
intro:
  de: >-
    Im weiten Sinn eine artenreiche Gattung vor allem der Südhalbkugel. Die einzige mitteleuropäische
    Art lebt in sauren, regenreichen Wäldern und wird neuerdings auch als Struthiopteris abgetrennt.
  en: >-
    In the broad sense a large genus, mainly of the southern hemisphere. The sole Central European
    species lives in acid, rainy forests and has lately also been separated as Struthiopteris.
features:
  - organ: habit
    de: Sporenwedel und Laubwedel verschieden gestaltet
    en: Fertile and sterile fronds differ in form
  - organ: leaf
    de: Wedel kammförmig mit ganzrandigen Abschnitten
    en: Fronds comb-like with entire segments
