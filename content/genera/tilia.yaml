scientific_name: Tilia
family: Malvaceae
common_names:
  de: Linde
  en: Limes
intro:
  de: >-
    Linden sind langlebige, ausschlagfreudige Bäume, deren duftende Blüten im Sommer Scharen von
    Bienen anziehen. Aus ihrem Bast drehte man Seile. In Städten steht häufig die Holländische
    Linde, der Bastard beider heimischer Arten.
  en: >-
    Limes are long-lived, freely sprouting trees whose scented flowers draw crowds of bees in
    summer. Rope was twisted from their bast. Towns often plant Common Lime, the hybrid of the
    two native species.
features:
  - organ: flower
    de: Blütenstand mit zungenförmigem Flügelblatt verwachsen
    en: Inflorescence fused to a tongue-shaped bract
  - organ: leaf
    de: Blätter schief herzförmig, gesägt, zweizeilig
    en: Leaves obliquely heart-shaped, serrate, two-ranked
