scientific_name: Anthriscus
family: Apiaceae
common_names:
  de: Kerbel
  en: Chervils
intro:
  de: >-
    Weiß blühende Kräuter mit fein gefiedertem Laub, die schon im Frühling blühen. Von den ähnlichen
    Kälberkröpfen unterscheidet sie die Frucht, die nur an ihrem kurzen Schnabel gerippt ist.
  en: >-
    White-flowered herbs with finely divided foliage that bloom as early as spring. They differ
    from the similar Chaerophyllum in the fruit, which is ribbed only on its short beak.
features:
  - organ: fruit
    de: Früchte rippenlos, mit kurzem, geripptem Schnabel
    en: Fruits ribless, with a short, ribbed beak
  - organ: flower
    de: Hülle fehlt, Hüllchen bewimpert
    en: Bracts absent, bracteoles fringed
