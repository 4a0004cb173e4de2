id: 9
scientific_name: Achillea millefolium
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Schafgarbe
  de_ch: Gewöhnliche Schafgarbe
  en: Yarrow
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 80]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists contact allergy in sensitised people only, not poisoning.
warning:
  de: >-
    Nicht mit weiß blühenden Doldenblütlern wie dem tödlich giftigen Gefleckten Schierling verwechseln.
  en: Do not confuse it with white umbellifers such as the deadly Hemlock.
key_features:
  - organ: leaf
    de: Blätter schmal, zwei- bis dreifach fein fiederschnittig, würzig
    en: Leaves narrow, finely cut two or three times, aromatic
  - organ: flower
    de: Dichte Doldenrispe aus Köpfchen mit etwa fünf Zungen
    en: Dense corymb of heads with about five rays
morphology:
  de: >-
    Der zähe, markige Stängel ist locker behaart und erst oben verzweigt. Die im Umriss schmal
    lanzettlichen Blätter sind in unzählige kurze Zipfel zerteilt, die nicht in einer Ebene liegen.
    Viele nur 4–8 mm breite Köpfchen mit meist fünf weißen oder rosa Zungen schließen zu einem
    flachen Schirm zusammen.
  en: >-
    The tough, pithy stem is loosely hairy and branches only at the top. Narrowly lanceolate in
    outline, the leaves are cut into countless short lobes that do not lie in one plane. Many
    heads just 4–8 mm wide, usually with five white or pink rays, crowd into a flat top.
facts:
  de: >-
    Millefolium heißt Tausendblatt. Was wie eine einzelne fünfzählige Blüte aussieht, ist bereits
    ein ganzes Köpfchen, und die Äste entspringen anders als bei einer Dolde auf verschiedener
    Höhe. Dank unterirdischer Ausläufer übersteht sie Schnitt, Tritt und Dürre.
  en: >-
    Millefolium means thousand-leaf. What looks like one five-petalled flower is already a whole
    head, and unlike the rays of an umbel the branches arise at different levels. Underground
    runners carry it through mowing, trampling and drought.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairy]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [meadow, dry_grassland, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
