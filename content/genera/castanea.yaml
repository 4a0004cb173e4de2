scientific_name: Castanea
family: Fagaceae
common_names:
  de: Kastanie
  en: Chestnuts
intro:
  de: >-
    Kastanien sind wärmeliebende Bäume saurer Böden und blühen als einzige heimische Buchengewächse
    erst im Sommer. Mit der Rosskastanie, deren giftige Samen ihren Früchten ähneln, sind sie
    nicht verwandt.
  en: >-
    Chestnuts are warmth-loving trees of acid soils and the only members of the family here to
    flower in summer. They are unrelated to the horse-chestnut, whose poisonous seeds resemble
    their nuts.
features:
  - organ: flower
    de: Kätzchen lang, steif und aufrecht
    en: Catkins long, stiff and upright
  - organ: fruit
    de: Rundliche Nüsse in stechendem Fruchtbecher
    en: Rounded nuts in a sharply spiny husk
