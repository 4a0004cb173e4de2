scientific_name: Scutellaria
family: Lamiaceae
common_names:
  de: Helmkräuter
  en: Skullcaps
intro:
  de: >-
    Die fast weltweit verbreitete Gattung umfasst mehrere hundert duftlose Arten; die heimischen
    wachsen überwiegend in Sümpfen, eine im Kalkschutt der Alpen. Am Kelch, der einer Schirmmütze
    gleicht, erkennt man sie auch verblüht.
  en: >-
    This almost worldwide genus has several hundred scentless species; ours grow mostly in marshes,
    one on Alpine limestone scree. The calyx, shaped like a peaked cap, identifies them even after
    flowering.
features:
  - organ: flower
    de: Kelch mit zwei ganzrandigen Lippen und einer Rückenschuppe
    en: Calyx with two entire lips and a scale on its back
  - organ: flower
    de: Je Tragblatt eine Blüte, Röhre lang und aufgebogen
    en: One flower per bract, its tube long and upcurved
