scientific_name: Lapsana
family: Asteraceae
common_names:
  de: Rainkohl
  en: Nippleworts
intro:
  de: >-
    Nach heutiger Auffassung besteht die Gattung aus einer einzigen, in Europa und Westasien heimischen
    Art. Sie gleicht einem kleinköpfigen Pippau, verzichtet aber ganz auf Flugfrüchte. Mit Kohl
    ist sie nicht verwandt.
  en: >-
    As now understood, the genus consists of a single species native to Europe and western Asia.
    It looks like a small-headed hawk's-beard but does entirely without airborne fruits.
features:
  - organ: fruit
    de: Früchte ohne Pappus, in aufrechter Hülle
    en: Fruits without a pappus, in an erect involucre
  - organ: flower
    de: Kleine Köpfchen aus wenigen gelben Zungenblüten
    en: Small heads of a few yellow strap florets
