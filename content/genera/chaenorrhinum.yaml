scientific_name: Chaenorrhinum
family: Plantaginaceae
common_names:
  de: Orant
  en: Small toadflaxes
intro:
  de: >-
    Die überwiegend westmediterrane Gattung, auch Chaenorhinum geschrieben, umfasst zierliche
    Kräuter offener, steiniger Böden. Früher zählte man sie zu den Leinkräutern, von denen sie
    sich durch Drüsenhaare und den klaffenden Schlund abhebt.
  en: >-
    This mainly western Mediterranean genus, also spelt Chaenorhinum, consists of slender herbs
    of open, stony ground. It was formerly included among the true toadflaxes, from which its
    glandular hairs and gaping throat set it apart.
features:
  - organ: flower
    de: Blüten kurz gespornt, Gaumen den Schlund nicht ganz verschließend
    en: Flowers short-spurred, the palate not quite closing the throat
  - organ: flower
    de: Blüten lang gestielt in den Achseln schmaler Blätter
    en: Flowers long-stalked in the axils of narrow leaves
